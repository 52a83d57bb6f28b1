import * as ort from 'onnxruntime-web/wasm';
import {DetectionService, RecognitionService, type OrtModule} from 'paddleocr';
import {createWorker, OEM, PSM} from 'tesseract.js';

ort.env.wasm.wasmPaths = '/vendor/onnx/';
ort.env.logLevel = 'error';
const runtime = ort as OrtModule;

async function fetchModel(file: string) {
  const response = await fetch(`/vendor/paddle/${file}`);
  if (!response.ok) {
    throw new Error(`${file} answered ${response.status}.`);
  }
  return response;
}

const openSession = async (file: string) =>
  runtime.InferenceSession.create(await (await fetchModel(file)).arrayBuffer());

async function loadPaddle() {
  const dictionary = await (await fetchModel('ppocr_keys_v1.txt')).text();
  return {
    detector: new DetectionService(
      runtime,
      await openSession('ch_PP-OCRv4_det_infer.onnx'),
      {
        channelOrder: 'bgr',
        maxSideLength: 1600,
        unclipRatio: 1.8,
        boxScoreThreshold: 0.5,
      },
    ),
    recogniser: new RecognitionService(
      runtime,
      await openSession('ch_PP-OCRv4_rec_infer.onnx'),
      {
        imageWidth: 160,
        charactersDictionary: [...dictionary.trimEnd().split(/\r?\n/), ' '],
      },
    ),
  };
}

async function loadTesseract() {
  const tesseract = await createWorker('jpn', OEM.LSTM_ONLY, {
    workerPath: '/vendor/tesseract/worker.min.js',
    corePath: '/vendor/tesseract-core',
    langPath: '/vendor/tesseract-jpn',
    workerBlobURL: false,
    cacheMethod: 'none',
  });
  await tesseract.setParameters({tessedit_pageseg_mode: PSM.RAW_LINE});
  return tesseract;
}

async function load() {
  const [tesseract, paddle] = await Promise.all([
    loadTesseract(),
    loadPaddle(),
  ]);
  return {...paddle, tesseract};
}

let loading: ReturnType<typeof load> | undefined;

/** Loads the models once, or again after a failure. */
export const loadEngines = () =>
  (loading ??= load().catch(error => {
    loading = undefined;
    throw error;
  }));
