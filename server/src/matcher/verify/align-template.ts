// Refines a homography on the pixels themselves (Lucas-Kanade with symmetric gradients).
import { Matrix, solve } from 'ml-matrix';
import type { ColorImage } from '../image/color-image.ts';
import { adaptBackground } from './adapt-background.ts';
import { composeHomographies, type Homography } from './homography.ts';
import { normalizeLocalContrast } from './local-contrast.ts';
import { getTemplateCoordinate, type Template } from './template.ts';
import { warpPhoto, type WarpedPhoto } from './warp-photo.ts';

const PARAMETER_COUNT = 8;
const ITERATION_COUNT = 7;
/** Keeps the equations solvable where a template has no texture. */
const DAMPING = 20;
/** Pixels that differ much (glare, another background) count less. */
const OUTLIER_VARIANCE = 0.5;
const PIXEL_WIDTH = getTemplateCoordinate(1) - getTemplateCoordinate(0);
const CONVERGED_STEP = 0.1 * PIXEL_WIDTH;

/** The Gauss-Newton step: the eight changes to an identity matrix that best reduce the difference. */
function computeStep(template: Template, target: ColorImage, warped: WarpedPhoto): number[] {
  const { width, height, data: foreground } = template.foreground;
  const source = normalizeLocalContrast(warped.image);
  const gradientScale = 0.25 / PIXEL_WIDTH;
  const hessian = new Float64Array(PARAMETER_COUNT ** 2);
  const descent = new Float64Array(PARAMETER_COUNT);
  const motionX = new Float64Array(PARAMETER_COUNT);
  const motionY = new Float64Array(PARAMETER_COUNT);
  for (let row = 1; row < height - 1; row++) {
    for (let column = 1; column < width - 1; column++) {
      const index = row * width + column;
      if (foreground[index]! < 0.1 || warped.centrality.data[index] === 0) continue;
      let xx = 0,
        xy = 0,
        yy = 0,
        errorX = 0,
        errorY = 0,
        squaredError = 0;
      for (let channel = 0; channel < source.length; channel++) {
        const actual = source[channel]!.data;
        const expected = target[channel]!.data;
        const gradientX =
          gradientScale *
          (actual[index + 1]! - actual[index - 1]! + expected[index + 1]! - expected[index - 1]!);
        const gradientY =
          gradientScale *
          (actual[index + width]! -
            actual[index - width]! +
            expected[index + width]! -
            expected[index - width]!);
        const error = expected[index]! - actual[index]!;
        xx += gradientX * gradientX;
        xy += gradientX * gradientY;
        yy += gradientY * gradientY;
        errorX += gradientX * error;
        errorY += gradientY * error;
        squaredError += error * error;
      }
      const weight = foreground[index]! / (1 + squaredError / OUTLIER_VARIANCE);
      // How this pixel moves with each parameter.
      const x = getTemplateCoordinate(column);
      const y = getTemplateCoordinate(row);
      motionX[0] = motionY[3] = x;
      motionX[1] = motionY[4] = y;
      motionX[2] = motionY[5] = 1;
      motionX[6] = -x * x;
      motionX[7] = motionY[6] = -x * y;
      motionY[7] = -y * y;
      for (let first = 0; first < PARAMETER_COUNT; first++) {
        const alongX = weight * (xx * motionX[first]! + xy * motionY[first]!);
        const alongY = weight * (xy * motionX[first]! + yy * motionY[first]!);
        descent[first]! += weight * (errorX * motionX[first]! + errorY * motionY[first]!);
        for (let second = first; second < PARAMETER_COUNT; second++) {
          hessian[first * PARAMETER_COUNT + second]! += alongX * motionX[second]! + alongY * motionY[second]!;
        }
      }
    }
  }
  return solveSymmetric(hessian, descent);
}

function solveSymmetric(upperTriangle: Float64Array, rightSide: Float64Array): number[] {
  const matrix = Matrix.eye(PARAMETER_COUNT, PARAMETER_COUNT, DAMPING);
  for (let row = 0; row < PARAMETER_COUNT; row++) {
    for (let column = row; column < PARAMETER_COUNT; column++) {
      const value = matrix.get(row, column) + upperTriangle[row * PARAMETER_COUNT + column]!;
      matrix.set(row, column, value).set(column, row, value);
    }
  }
  return solve(matrix, Matrix.columnVector(rightSide)).to1DArray();
}

export function alignTemplate(pyramid: ColorImage[], template: Template, initial: Homography): Homography {
  let target: ColorImage | undefined;
  let homography = initial;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const warped = warpPhoto(pyramid, template, homography);
    target ??= normalizeLocalContrast(adaptBackground(template, warped));
    const step = computeStep(template, target, warped);
    const update = [1, 0, 0, 0, 1, 0, 0, 0, 1].map((value, index) => value + (step[index] ?? 0));
    homography = composeHomographies(homography, update);
    if (Math.max(...step.map(Math.abs)) < CONVERGED_STEP) break;
  }
  return homography;
}
