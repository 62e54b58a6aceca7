posture: kneesTogether
start:
  arms: { upper: [0.7, -0.1, 1], forearm: [0.6, -0.03, 1], fingers: [0.6, -0.09, 1] }
end:
  hips: { twist: 6, y: 0.11 }
  lowBack: { twist: -6 }
  leftLeg: { knee: [0.32, 1, 0] }
  rightLeg: { knee: [-0.38, 1, 0] }
arrows: [{ follow: knees }]
mistake:
  region: [knees, legs]
  seconds: 0.5
  replay: true
  pose:
    hips: { twist: 36, y: 0.13 }
    lowBack: { twist: -24 }
    upperBack: { twist: -12 }
    leftLeg: { knee: [2.4, 1, 0], sole: [-0.6, -1, 0] }
    rightLeg: { move: [0, 0.025, 0], knee: [-1.8, 1, 0], sole: [0.6, -1, 0] }
