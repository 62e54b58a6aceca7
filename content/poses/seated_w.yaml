posture: sitting
view: { turn: 165, tilt: 8, frame: upper }
chair: { backrest: false }
guides: [blades]
start:
  shoulders: { back: -6 }
  arms: { upper: [1, -0.35, 0.3], forearm: [0.15, 1, 0.15], palm: forward, curl: 0.1 }
end:
  shoulders: { back: 22, up: -0.01 }
  arms: { upper: [0.55, -1, -0.2], forearm: [0.5, 1, 0.05] }
arrows: [{ follow: leftElbow }, { follow: rightElbow }]
mistake:
  region: [leftNeckSide, rightNeckSide, shoulders]
  pose: { shoulders: { up: 0.07, back: 8 } }
  arrows: [{ at: leftShoulder, push: up }, { at: rightShoulder, push: up }]
