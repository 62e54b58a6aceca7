posture: sitting
view: { turn: 0, tilt: 4, frame: head }
end: { neck: { side: 24 }, head: { side: 9 } }
glow: rightNeckSide
arrows: [{ follow: crown }]
mistake:
  region: leftShoulder
  pose: { leftShoulder: { up: 0.07 } }
  arrows: [{ at: leftShoulder, push: up }]
