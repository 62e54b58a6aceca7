posture: sitting
view: { turn: 0, tilt: 5, frame: head }
end: { neck: { twist: 20 }, head: { twist: 16 } }
arrows: [{ follow: nose, offset: [0, 0.25, 0] }]
mistake:
  region: neck
  pose: { neck: { bend: 18 }, head: { bend: 18, twist: 22 } }
  arrows: [{ at: nose, push: down }]
