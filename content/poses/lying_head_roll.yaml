posture: onBack
view: { turn: -30, tilt: 52, frame: upper }
start: { arms: onBelly, keep: { neck.bend: [head, y, 0.098] } }
end: { neck: { twist: 22 }, head: { twist: 26 } }
arrows: [{ follow: nose }]
mistake:
  region: neck
  view: { turn: 100, tilt: 8, frame: head }
  pose: { neck: { bend: 32 }, head: { bend: 8 }, keep: { neck.bend: null } }
  arrows: [{ at: head, push: up, offset: [0, 0.17, 0.03] }]
