posture: sitting
view: { turn: 88, tilt: 3, frame: head }
guides: [ghost]
start: { head: { forward: 10 } }
end: { head: { forward: -18, bend: 4 } }
arrows: [{ follow: chin }]
mistake:
  region: [neck, chin]
  pose: { neck: { bend: 22 }, head: { forward: 4, bend: 20 } }
