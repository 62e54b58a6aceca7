posture: sitting
view: { turn: 88, tilt: 3, frame: head }
guides: [ghost]
start: { head: { forward: 12 } }
end: { head: { forward: -18, bend: 4 } }
glow: throat
arrows: [{ at: chin, push: back, offset: [0, -0.02, 0.15] }]
mistake:
  region: neck
  pose: { neck: { bend: 22 }, head: { forward: 4, bend: 20 } }
  arrows: [{ follow: nose }]
  replay: true
