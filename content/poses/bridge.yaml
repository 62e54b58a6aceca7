posture: onBack
guides: [spine]
start:
  keep: { lowBack.bend: null, hips.bend: [upperSpine, y, 0.097] }
end: { hips: { y: 0.31 }, upperBack: { bend: 10 } }
glow: buttocks
arrows: [{ follow: hips }]
mistake:
  region: lowBack
  pose: { hips: { y: 0.33 }, lowBack: { bend: -40 }, upperBack: { bend: 22 } }
