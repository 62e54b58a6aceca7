posture: onBack
view: { turn: -82, tilt: 6 }
start: { arms: onBelly }
end: { hips: { y: 0.116, bend: -94 } }
glow: [buttocks, leftHip, rightHip]
breathing: true
mistake:
  region: [neck, shoulders]
  pose:
    upperBack: { bend: 18 }
    neck: { bend: 26 }
    shoulders: { up: 0.035, back: -10 }
    keep: { neck.bend: null, lowBack.bend: [upperSpine, y, 0.13] }
