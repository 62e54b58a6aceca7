posture: facingWall
wall: { side: front, away: 0.3 }
view: { turn: 117, tilt: 6, frame: upper }
start:
  arms: { upper: [0.02, -0.42, 1], forearm: [0, 1, 0.04], palm: in, curl: 0.05 }
  keep: { leftShoulder.back: [leftElbow, z, 0.262], rightShoulder.back: [rightElbow, z, 0.262] }
end:
  shoulders: { up: 0.005 }
  arms: { upper: [0.27, 0.42, 0.95], forearm: [0.28, 1, 0.08] }
arrows: [{ follow: leftHand, offset: [0.2, -0.1, 0.03] }]
mistake:
  region: [neck, shoulders]
  view: { turn: 172, frame: head }
  pose: { shoulders: { up: 0.075 }, head: { forward: 20, bend: -8 } }
  arrows: [{ at: leftShoulder, push: up, offset: [0.14, -0.08, 0] }, { at: rightShoulder, push: up, offset: [-0.14, -0.08, 0] }]
