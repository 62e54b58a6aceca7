posture: onBack
view: { turn: -85, tilt: 12 }
via:
  - { leftLeg: tabletop, hips: { bend: -90 } }
  - { rightLeg: tabletop, arms: reachingForThigh, hips: { bend: -94 } }
end: { hips: { bend: -106, y: 0.114 }, legs: drawnIn, arms: behindThigh }
arrows: [{ at: knees, push: [0, -0.45, -1], offset: [0, 0.06, -0.2] }]
mistake:
  region: [neck, shoulders]
  pose:
    upperBack: { bend: 26 }
    neck: { bend: 28 }
    head: { bend: 12 }
    shoulders: { up: 0.03, back: -10 }
    legs: { thigh: [0.1, 1, -0.9] }
    keep: { neck.bend: null, lowBack.bend: [upperSpine, y, 0.15] }
