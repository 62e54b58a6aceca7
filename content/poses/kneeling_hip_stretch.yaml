posture: halfKneeling
chair: { x: -0.5, z: 0.42, turn: -90 }
view: { turn: 78, tilt: 7 }
guides: [spine]
start:
  hips: { bend: 5 }
  lowBack: { bend: -7 }
  leftArm: { use: onThigh, on: otherThigh, at: [0.05, -0.25, 0.103], elbow: [1, 0, 0.4], fingers: [-0.4, -1, -0.2] }
  rightArm: { on: world, at: [0.34, 0.89, 0.36], elbow: [-0.1, -1, 0], fingers: [0.2, 0, 1], palm: down, curl: 0.45 }
  rightLeg: { move: [0, 0, 0.04] }
  keep: { hips.y: [leftKnee, y, 0.05] }
via: [{ hips: { z: 0.02, bend: -10 }, lowBack: { bend: 9 } }]
end: { hips: { z: 0.13, bend: -10 }, lowBack: { bend: 9 } }
glow: leftHipFront
arrows: [{ follow: hips, offset: [0, 0, -0.33] }]
mistake:
  region: lowBack
  via: []
  pose: { hips: { z: 0.14, bend: 25 }, lowBack: { bend: -42 }, upperBack: { bend: -4 }, neck: { bend: 10 } }
