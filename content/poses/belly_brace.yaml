posture: onBack
view: { turn: -84, tilt: 18 }
start: { arms: onBelly }
end: { hips: { bend: -93 } }
glow: [belly, leftWaist, rightWaist]
breathing: true
mistake:
  region: ribs
  breathing: held
  view: { turn: -85, tilt: 8 }
  pose: { swell: { belly: -1, chest: 0.4 }, hips: { bend: -80 }, upperBack: { bend: 4 }, shoulders: { up: 0.025 } }
