posture: allFours
guides: [spine]
start: { lowBack: { bend: -20 }, upperBack: { bend: -10 }, neck: { bend: -10 }, head: { bend: -6 }, shoulders: { back: -2 } }
end: { lowBack: { bend: 30 }, upperBack: { bend: 26 }, neck: { bend: 6 }, head: { bend: 8 }, shoulders: { back: -16 } }
arrows: [{ follow: ribs, offset: [0, 0.34, -0.03] }]
mistake:
  reverse: true
  region: [lowBack, neck]
  pose: { lowBack: { bend: -44 }, upperBack: { bend: -18 }, neck: { bend: -32 }, head: { bend: -26 }, shoulders: { back: 8 } }
