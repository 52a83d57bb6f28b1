import {NativeModules} from 'react-native';

const recognize = jest.fn();
NativeModules.TextRecognition = {recognize};
// The library looks its native module up as it loads.
const {textRecognition} = jest.requireActual('./text-recognition.service');

const line = (text, left, top) => ({
  text,
  frame: {left, top, width: 100, height: 20},
  cornerPoints: [
    {x: left, y: top},
    {x: left + 100, y: top},
    {x: left + 100, y: top + 20},
    {x: left, y: top + 20},
  ],
});

const block = lines => ({
  text: lines.map(({text}) => text).join('\n'),
  lines: lines.map(each => ({...each, elements: [], recognizedLanguages: []})),
});

test("asks for Japanese, and gives every block's lines with their places", async () => {
  const names = [line('牛乳', 10, 40), line('合計', 10, 70)];
  const prices = [line('¥238', 300, 40), line('¥238', 300, 70)];
  recognize.mockResolvedValue({blocks: [block(names), block(prices)]});
  expect(await textRecognition.recognise('file:///a.jpg')).toEqual([
    ...names,
    ...prices,
  ]);
  expect(recognize).toHaveBeenCalledWith('file:///a.jpg', 'Japanese');
});

test('a blank picture has no lines, and one that cannot be opened is an error', async () => {
  recognize.mockResolvedValue({text: '', blocks: []});
  expect(await textRecognition.recognise('file:///a.jpg')).toEqual([]);
  recognize.mockRejectedValue(new Error('Text recognition failed'));
  await expect(textRecognition.recognise('file:///a.jpg')).rejects.toThrow(
    'failed',
  );
});
