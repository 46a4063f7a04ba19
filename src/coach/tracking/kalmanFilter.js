// A Kalman filter with scalar measurements and Gaussian-mixture measurement noise.
// A sparse vector is an array of [stateIndex, coefficient] pairs.

/** The zero-mean Gaussian density at `value`, without the constant factor 1 / sqrt(2π). */
export function getGaussianDensity(value, variance) {
  return Math.exp((-value * value) / (2 * variance)) / Math.sqrt(variance);
}

/** The state and covariance start at zero. */
export function createKalmanFilter(stateSize) {
  const state = new Float64Array(stateSize);
  const covariance = Array.from({ length: stateSize }, () => new Float64Array(stateSize));

  function addCorrelatedVariance(sparseVector, variance) {
    for (const [row, rowCoefficient] of sparseVector) {
      for (const [column, columnCoefficient] of sparseVector) {
        covariance[row][column] += variance * rowCoefficient * columnCoefficient;
      }
    }
  }

  /** Applies state[target] = targetFactor × state[target] + sourceFactor × state[source]. */
  function applyTransition({ target, targetFactor, source, sourceFactor }) {
    state[target] = targetFactor * state[target] + sourceFactor * state[source];
    for (let index = 0; index < stateSize; index++) {
      const row = covariance[index];
      row[target] = targetFactor * row[target] + sourceFactor * row[source];
    }
    const targetRow = covariance[target];
    const sourceRow = covariance[source];
    for (let index = 0; index < stateSize; index++) {
      targetRow[index] = targetFactor * targetRow[index] + sourceFactor * sourceRow[index];
    }
  }

  /** Corrects the state with a `residual` whose expected value is zero. `jacobian` is sparse. */
  function update(jacobian, residual, { sdDeg, outlierProbability = 0, outlierSdDeg = sdDeg }) {
    const crossCovariance = new Float64Array(stateSize);
    for (const [stateIndex, derivative] of jacobian) {
      const row = covariance[stateIndex];
      for (let index = 0; index < stateSize; index++) {
        crossCovariance[index] += derivative * row[index];
      }
    }
    let predictedVariance = 0;
    for (const [stateIndex, derivative] of jacobian) {
      predictedVariance += derivative * crossCovariance[stateIndex];
    }

    const inlierVariance = predictedVariance + sdDeg ** 2;
    const outlierVariance = predictedVariance + outlierSdDeg ** 2;
    const inlierWeight = (1 - outlierProbability) * getGaussianDensity(residual, inlierVariance);
    const outlierWeight = outlierProbability * getGaussianDensity(residual, outlierVariance);
    // Both weights underflow to zero for an extreme residual.
    const inlierPosterior = inlierWeight === 0 ? 0 : inlierWeight / (inlierWeight + outlierWeight);
    const outlierPosterior = 1 - inlierPosterior;

    const precision = inlierPosterior / inlierVariance + outlierPosterior / outlierVariance;
    // Moment matching: the distance between the two components' means adds covariance.
    const meanDifference = residual / inlierVariance - residual / outlierVariance;
    const reduction = precision - inlierPosterior * outlierPosterior * meanDifference ** 2;
    for (let rowIndex = 0; rowIndex < stateSize; rowIndex++) {
      state[rowIndex] -= crossCovariance[rowIndex] * precision * residual;
      const row = covariance[rowIndex];
      const rowFactor = crossCovariance[rowIndex] * reduction;
      for (let column = 0; column < stateSize; column++) {
        row[column] -= rowFactor * crossCovariance[column];
      }
    }
  }

  return {
    state,
    getVariance: (index) => covariance[index][index],
    addVariance(index, variance) {
      covariance[index][index] += variance;
    },
    addCorrelatedVariance,
    applyTransition,
    update,
  };
}
