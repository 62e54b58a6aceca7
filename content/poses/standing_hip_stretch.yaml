posture: behindChair
guides: [spine]
start:
  hips: { z: -0.08, bend: 8 }
  lowBack: { bend: -3 }
  arms: { elbow: [1, -0.3, -0.3] }
  leftLeg: { at: [0.095, 0.072, -0.33], toes: [0.05, 0, 1] }
  rightLeg: { move: [0, 0, 0.09] }
  keep: { hips.y: [leftLeg, reach, 0.828] }
end:
  hips: { z: 0.04, bend: -9 }
  lowBack: { bend: 9 }
  leftLeg: { move: [0, 0.04, 0.025], toes: [0.05, -0.32, 1] }
glow: leftHipFront
arrows: [{ follow: hips, offset: [0, 0, -0.33] }]
mistake:
  region: lowBack
  start: { hips: { z: -0.14, bend: 20 }, lowBack: { bend: -14 }, leftLeg: { at: [0.095, 0.135, -0.62], toes: [0.05, -0.55, 1] } }
  pose:
    hips: { z: -0.08, bend: 24 }
    lowBack: { bend: -44 }
    neck: { bend: 8 }
    leftLeg: { at: [0.095, 0.15, -0.61], toes: [0.05, -0.75, 1] }
