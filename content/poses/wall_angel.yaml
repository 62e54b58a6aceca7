posture: backToWall
view: { turn: 38, tilt: 6, frame: upper }
start:
  shoulders: { back: 14 }
  arms: { upper: [0.85, -0.6, -0.1], forearm: [0.25, 1, -0.02], palm: forward, curl: 0.08 }
end:
  shoulders: { up: 0.02 }
  arms: { upper: [0.75, 0.7, -0.1], forearm: [0.15, 1, -0.02] }
arrows: [{ follow: leftElbow }, { follow: rightElbow }]
mistake:
  region: lowBack
  view: { turn: 86 }
  guides: [spine]
  pose: { hips: { bend: 24, z: -0.006 }, lowBack: { bend: -36 }, upperBack: { bend: -4 }, neck: { bend: 16 }, arms: { upper: [0.5, 1, -0.04], forearm: [0.1, 1, 0] } }
  arrows: [{ at: ribs, push: forward }]
