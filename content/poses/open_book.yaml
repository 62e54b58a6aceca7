posture: onSide
view: { turn: -148, tilt: 26 }
start:
  hips: { twist: -90 }
  neck: { side: -24 }
  leftShoulder: { back: -20 }
  rightShoulder: { back: -28 }
  rightArm: { on: world, upper: [1, -0.04, 0.05], forearm: [1, -0.03, 0], palm: up, curl: 0.1 }
  leftArm: { on: chest, upper: [-0.52, -0.08, 1], forearm: [-0.56, 0, 1], palm: in, curl: 0.1 }
  rightLeg: { on: hips, thigh: [0.02, -0.3, 1], shin: [0, -1, -0.3] }
  leftLeg: { on: hips, thigh: [-0.16, -0.3, 1], shin: [-0.06, -1, -0.3] }
  keep: { hips.bend: [rightShoulder, y, 0.05] }
end:
  lowBack: { twist: 10 }
  upperBack: { twist: 46 }
  neck: { side: -6, bend: -8, twist: 20 }
  head: { twist: 22 }
  leftShoulder: { back: 14 }
  rightShoulder: { back: 0 }
  leftArm: { upper: [1, 0, -0.18], forearm: [1, 0.02, -0.15], palm: forward }
arrows: [{ follow: leftHand, span: [0.55, 0.8], offset: [0.1, 0.1, 0] }]
mistake:
  region: [leftKnee, leftLeg, leftWaist]
  pose:
    hips: { twist: -58, y: 0.15 }
    lowBack: { twist: 16 }
    upperBack: { twist: 18 }
    rightLeg: { on: world, thigh: [1, -0.08, 0.3], shin: [-0.3, -0.02, 1] }
    neck: { bend: 0, side: 0 }
    leftLeg: { thigh: [-0.2, -0.75, 1], shin: [-0.55, -1, -0.5] }
