posture: backToWall
view: { turn: 88, tilt: 3, frame: head }
guides: [ghost]
start: { head: { forward: 16 } }
end: { head: { forward: -14, bend: 3 } }
glow: throat
arrows: [{ at: chin, push: back, offset: [0, -0.02, 0.15] }]
mistake:
  region: neck
  pose: { head: { forward: 12, bend: -30 } }
  arrows: [{ follow: chin }]
