posture: faceDown
view: { turn: 6, tilt: 34, frame: upper }
guides: [blades, ghost]
start:
  shoulders: { up: 0, back: -10 }
  neck: { bend: 4 }
  head: { bend: 12 }
  arms: { upper: [0.7, -0.28, -0.64], forearm: [0.35, -0.04, 1], palm: down, curl: 0.08 }
end:
  shoulders: { back: 20 }
  arms: { upper: [0.7, -0.02, -0.64], forearm: [0.35, 0.1, 1] }
arrows: [{ at: leftElbow, push: up, offset: [0.02, 0.11, 0] }, { at: rightElbow, push: up, offset: [-0.02, 0.11, 0] }]
mistake:
  region: [neck, lowBack]
  view: { turn: -76, tilt: 14, frame: trunk }
  guides: [spine]
  pose: { lowBack: { bend: -26 }, upperBack: { bend: -6 }, neck: { bend: -24 }, head: { bend: -16 } }
