// Tuning parameters for body tracking. `sd` is a standard deviation.

export const TIMING = {
  updateIntervalMs: 250,
  sampleTimeoutMs: 1000,
  // A segment is stationary after its angular speed stays below the maximum for this duration.
  stationaryMaxDegPerSec: 20,
  stationaryMinMs: 500,
  // Each constraint is applied once per posture, so a sustained form error is not estimated away.
  postureChangeDeg: 12,
};

/** Prior uncertainty after calibration, and the error allowed in a recovered heading. */
export const REGION_PRIORS = {
  trunk: { strapSdDeg: 9, stanceSdDeg: 3, headingToleranceDeg: 12 },
  leg: { strapSdDeg: 18, stanceSdDeg: 8, headingToleranceDeg: 15 },
  arm: { strapSdDeg: 18, stanceSdDeg: 15, headingToleranceDeg: 21 },
};

export const PROCESS_NOISE = {
  initialDriftSdDegPerMin: 1.8,
  // Random walks, each given as its standard deviation after one minute.
  headingSdDeg: 0.6,
  driftSdDegPerMin: 0.15,
  strapSdDeg: 0.3,
  anchorSdDeg: 0.8,
  // Gyroscope scale error, as the standard deviation after 360° of rotation.
  scaleErrorSdDeg: 0.5,
};

export const ZERO_ROTATION_UPDATE = {
  intervalMs: 15_000,
  // Larger changes within one interval are body movement, not sensor drift.
  maxHeadingChangeDeg: 3,
  maxRotationDeg: 6,
  swaySdDeg: 1.2,
};

/** Residual noise of each constraint: a mixture of an inlier and an outlier Gaussian. */
export const CONSTRAINT_NOISE = {
  kneeSideBend: { sdDeg: 7, outlierProbability: 0.1, outlierSdDeg: 20 },
  kneeTwist: { sdDeg: 9, outlierProbability: 0.1, outlierSdDeg: 25 },
  elbowSideBend: { sdDeg: 12, outlierProbability: 0.1, outlierSdDeg: 30 },
  forearmTwist: { sdDeg: 25, outlierProbability: 0.3, outlierSdDeg: 70 },
  trunkRoll: { sdDeg: 4, outlierProbability: 0.2, outlierSdDeg: 20 },
  spineTwist: { sdDeg: 4, outlierProbability: 0.25, outlierSdDeg: 30 },
  spineSideBend: { sdDeg: 7, outlierProbability: 0.25, outlierSdDeg: 25 },
  hipTwist: { sdDeg: 11, outlierProbability: 0.2, outlierSdDeg: 30 },
  hipAbduction: { sdDeg: 9, outlierProbability: 0.3, outlierSdDeg: 50 },
  thighsParallel: { sdDeg: 25, outlierProbability: 0.2, outlierSdDeg: 50 },
  shoulderTwist: { sdDeg: 14, outlierProbability: 0.3, outlierSdDeg: 45 },
  legSymmetry: { sdDeg: 8, outlierProbability: 0.3, outlierSdDeg: 35 },
  armSymmetry: { sdDeg: 10, outlierProbability: 0.3, outlierSdDeg: 35 },
  twistSymmetry: { sdDeg: 16, outlierProbability: 0.3, outlierSdDeg: 45 },
};

/** Thresholds that decide whether a constraint applies to a posture. */
export const CONSTRAINT_GATES = {
  maxUprightTiltDeg: 15,
  maxLevelRollDeg: 25,
  minSagittalLeanDeg: 25,
  // The largest angle between a lean's direction and the sagittal plane.
  maxSagittalDeviationDeg: 45,
  maxSymmetricTiltDifferenceDeg: 12,
  maxMirroredUpDifferenceDeg: 50,
};

/** Above `softLimitDeg` a joint's sensors are suspect. Above `hardLimitDeg` one of them is wrong. */
export const JOINT_LIMITS = {
  knee: { softLimitDeg: 25, hardLimitDeg: 55 },
  elbow: { softLimitDeg: 40, hardLimitDeg: 70 },
  spine: { softLimitDeg: 60, hardLimitDeg: 78 },
  hip: { softLimitDeg: 50, hardLimitDeg: 80 },
  // A hip's twist range grows with flexion, and a spine's bend range exceeds its twist range.
  hipTwistPerFlexion: 2,
  spineExtraBendDeg: 35,
  // In lying poses, the weight of the legs twists the spine beyond its active range.
  spineTwistPerPelvisTilt: 0.3,
  minProneTiltDeg: 55,
  maxHingeFlexionDeg: 165,
  softLimitSdDeg: 12,
};

/** A heading change between two samples that is too fast to be body movement. */
export const HEADING_JUMP = {
  minDeg: 35,
  maxBodySpeedDegPerSec: 150,
  minRatioToPreviousStep: 4,
  maxTiltChangeDeg: 10,
};

export const HEADING_SEARCH = {
  gridStepDeg: 5,
  gridSdDeg: 3,
  minConfidence: 0.93,
  // Prior weights, relative to 1 for the uniform distribution over all headings.
  unchangedHeadingWeight: 1,
  unchangedPostureWeight: 4,
  maxUnchangedPostureDeg: 8,
  // Uncertainty added to a recovered heading.
  samePostureSdDeg: { sameHeading: 0, newHeading: 5 },
  newPostureSdDeg: { sameHeading: 10, newHeading: 15 },
};

export const PLACEMENT = {
  gridStepDeg: 30,
  gridSdDeg: 10,
  minConfidence: 0.7,
  minDeepFlexionDeg: 45,
  maxDeepFlexionCount: 2,
  hardLimitTimeoutMs: 15_000,
  positionSdDeg: 25,
  maxCorrectableStrapDeg: 140,
  maxCorrectionCount: 3,
  // A joint's other sensor is rejected too when its fault weight reaches this ratio.
  minRejectionWeightRatio: 0.4,
  // Prior weights, relative to 1 for a sensor worn as in the placement diagram.
  priorWeights: { front: 0.1, back: 0.01, opposite: 0.02, strapSlip: 0.001, headingJump: 0.0005 },
  minPriorWeight: 0.0002,
};

/** Costs are sums of squared roll differences beyond `deadbandDeg`, in square degrees. */
export const KNEE_MOTION_CHECK = {
  // Older samples from two moving segments are too far apart in time to compare.
  maxSampleAgeSec: 0.13,
  minTiltDifferenceDeg: 15,
  strapErrorsDeg: [-20, 0, 20],
  deadbandDeg: 3,
  minCostRatio: 2.5,
  costPerMisplacement: 200,
  minHyperextensionRatio: 3,
  minViolationDifferenceDeg: 15,
  // Smaller errors are left to the Kalman filter.
  minCorrectionDeg: 35,
};
