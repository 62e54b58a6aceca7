posture: legsOnChair
chair: { z: 0.37, turn: 180 }
start: { arms: onBelly, legs: { thigh: [0.03, 1, 0.1], shin: [0, -0.1, 1], point: 12 } }
breathing: true
mistake:
  region: legs
  pose: { legs: { thigh: [0.03, 1, -0.02], shin: [0, 0.3, 1], point: 5 } }
