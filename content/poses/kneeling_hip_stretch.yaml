posture: halfKneeling
chair: { x: -0.5, z: 0.42, turn: -90 }
view: { turn: 78, tilt: 7 }
guides: [spine]
start:
  hips: { bend: 5 }
  lowBack: { bend: -7 }
  leftArm: { use: onHip, move: [-0.01, 0.02, 0.02], elbow: [1, 0.2, -0.25] }
  rightArm: { on: world, at: [0.34, 0.89, 0.36], elbow: [0.3, -1, 0], fingers: [0.2, 0, 1], palm: down, curl: 0.45 }
  rightLeg: { move: [0, 0, 0.04] }
  keep: { hips.y: [leftKnee, y, 0.05] }
via: [{ hips: { z: 0.02, bend: -10 }, lowBack: { bend: 9 } }]
end: { hips: { z: 0.13, bend: -10 }, lowBack: { bend: 9 } }
glow: leftHipFront
arrows: [{ follow: hips, offset: [0, 0, -0.33] }]
mistake:
  region: lowBack
  via: []
  pose: { hips: { z: 0.16, bend: 22 }, lowBack: { bend: -42 }, upperBack: { bend: -4 }, neck: { bend: 10 } }
