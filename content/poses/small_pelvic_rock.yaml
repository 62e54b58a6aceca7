posture: onBackLevel
guides: [spine]
start: { hips: { bend: -82 }, upperBack: { bend: 7 } }
end: { hips: { bend: -99 }, upperBack: { bend: -2 } }
arrows: [{ follow: belly, offset: [0, 0.14, -0.02] }]
mistake:
  reverse: true
  region: lowBack
  pose: { hips: { bend: -65 }, upperBack: { bend: 16 }, swell: { chest: 0.5 } }
