posture: faceDown
view: { turn: 78, tilt: 10, frame: upper }
guides: [spine]
start:
  neck: { bend: -16 }
  head: { bend: 4 }
  shoulders: { up: 0 }
  arms: { upper: [1, -0.32, -0.1], forearm: [-0.35, -0.03, 1], fingers: [-0.3, -0.08, 1], palm: down, curl: 0.05 }
  keep: { lowBack.bend: [elbows, y, 0.034] }
end:
  hips: { bend: 80 }
  upperBack: { bend: -12 }
  neck: { bend: -10 }
  head: { bend: -2 }
  shoulders: { back: -6 }
  arms: { upper: [0.06, -1, 0.05], forearm: [-0.08, -0.03, 1], fingers: [0, -0.08, 1] }
arrows: [{ follow: upperBack }]
mistake:
  region: [neck, shoulders]
  view: { turn: 66 }
  pose: { upperBack: { bend: -6 }, neck: { bend: 2 }, head: { bend: -4, forward: 12 }, shoulders: { up: 0.05, back: 6 } }
