posture: sitting
view: { turn: 85, tilt: 4, frame: head }
guides: [ghost]
end: { neck: { bend: 14 }, head: { bend: 14 } }
arrows: [{ follow: nose }]
mistake:
  region: upperBack
  view: { frame: upper }
  guides: [spine]
  pose: { hips: { bend: -8 }, lowBack: { bend: 16 }, upperBack: { bend: 30 }, shoulders: { back: -16 }, head: { bend: 4 } }
