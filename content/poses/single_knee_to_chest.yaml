posture: onBack
view: { turn: 96, tilt: 12 }
via:
  - { leftLeg: tabletop, leftArm: reachingForThigh, rightArm: { use: reachingForThigh, upper: [0.1, 0.7, 1], forearm: [-0.3, 1, 0.6] } }
end:
  hips: { bend: -95 }
  rightShoulder: { back: -8 }
  leftLeg: drawnIn
  leftArm: behindThigh
  rightArm: { use: behindThigh, on: otherThigh, elbow: [1, 0.3, -0.3] }
arrows: [{ follow: leftKnee }]
mistake:
  region: [neck, shoulders]
  pose:
    upperBack: { bend: 28 }
    neck: { bend: 28 }
    head: { bend: 12 }
    shoulders: { up: 0.02, back: -10 }
    leftLeg: { thigh: [0.08, 1, -0.4] }
    keep: { neck.bend: null, lowBack.bend: [upperSpine, y, 0.17] }
