import {cropAround, cropHead, cropTop, poseOf} from './photo-crop';

const SIDE = 2000;
const row = top => ({left: 300, top, width: 500, height: 40});

/** The frame in a square photo that has been turned anticlockwise. */
const turned = ({left, top, width, height}, degrees) =>
  degrees === 0
    ? {left, top, width, height}
    : turned(
        {left: top, top: SIDE - left - width, width: height, height: width},
        degrees - 90,
      );

test.each([0, 90, 180, 270])(
  'a photo that lies at %d° gives the same crops',
  degrees => {
    const at = top => turned(row(top), degrees);
    const {turn, print} = poseOf({
      lines: [{frame: at(400)}, {frame: at(450)}, {}],
      frames: {store: at(100), date: null, total: at(1500)},
    });
    expect(turn).toBe(degrees);
    expect(cropAround(at(400), turn, 5)).toEqual(
      turned({left: 280, top: 366, width: 540, height: 108}, degrees),
    );
    expect(cropHead(print, turn, 0.75)).toEqual(
      turned({left: 280, top: 60, width: 540, height: 720}, degrees),
    );
  },
);

test("without frames, the photo's own top is shown", () => {
  expect(poseOf({lines: [{}]})).toEqual({turn: 0, print: null});
  expect(cropTop({left: 0, top: 0, width: 600, height: 4000}, 0, 0.75)).toEqual(
    {left: 0, top: 0, width: 600, height: 800},
  );
});
