posture: onBack
view: { turn: -88, tilt: 6, frame: head }
guides: [ghost]
start: { head: { bend: -6 } }
end: { head: { bend: 12 } }
glow: throat
arrows: [{ follow: nose }]
mistake:
  region: neck
  pose: { neck: { bend: 30 }, head: { bend: 10 }, keep: { neck.bend: null } }
  arrows: [{ follow: forehead }]
