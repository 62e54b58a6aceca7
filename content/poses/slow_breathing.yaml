posture: onBack
view: { turn: -84, tilt: 16, frame: trunk }
loop: { seconds: 7 }
breathing: true
start:
  arms: { use: onBelly, move: [0.025, 0, -0.012], elbow: [1, 0, -0.65], fingers: [-1, -0.2, 0.3], curl: 0.22 }
end: { swell: { belly: 0.4 } }
glow: belly
mistake:
  breathing: chest
  region: [chest, shoulders]
  pose: { shoulders: { up: 0.055, back: -4 }, swell: { belly: -0.6, chest: 0.3 } }
  seconds: 1.2
  then: [{ seconds: 1.6, pose: { shoulders: { up: 0.035 }, swell: { chest: 0 } } }]
  arrows: [{ at: chest, push: up }]
