posture: onBack
view: { turn: -84, tilt: 16, frame: trunk }
loop: { seconds: 7 }
breathing: true
start:
  leftArm: { use: onBelly, move: [0, 0.045, 0] }
  rightArm: { use: onBelly, move: [-0.01, -0.035, 0.008] }
end: { swell: { belly: 0.4 } }
glow: belly
mistake:
  breathing: chest
  region: [chest, shoulders]
  pose: { shoulders: { up: 0.055, back: -4 }, swell: { belly: -0.6, chest: 0.3 } }
  arrows: [{ at: chest, push: up }]
