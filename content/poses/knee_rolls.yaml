posture: kneesTogether
end:
  hips: { twist: 26, y: 0.122 }
  lowBack: { twist: -17 }
  upperBack: { twist: -9 }
  leftLeg: { knee: [1.35, 1, 0], sole: [-0.5, -1, 0] }
  rightLeg: { move: [0, 0.015, 0], knee: [-1.15, 1, 0], sole: [0.5, -1, 0] }
arrows: [{ follow: knees }]
mistake:
  region: rightShoulder
  view: { turn: -176, tilt: 16 }
  pose:
    hips: { twist: 48, y: 0.14 }
    lowBack: { twist: -12 }
    upperBack: { twist: -6 }
    neck: { twist: -16 }
    leftShoulder: { back: -8 }
    rightShoulder: { back: -14 }
    leftLeg: { knee: [3, 1, 0] }
    rightLeg: { move: [-0.02, 0.02, 0], knee: [-2, 1, 0] }
    rightArm: { upper: [1, -0.45, 0.2], forearm: [1, -0.3, 0.14] }
    keep: { lowBack.bend: [upperSpine, y, 0.12] }
