posture: bridging
guides: [spine]
end: { hips: { y: 0.285 }, upperBack: { bend: 10 } }
glow: buttocks
arrows: [{ at: hips, push: up, offset: [0, 0.22, -0.06] }]
mistake:
  region: lowBack
  pose: { hips: { y: 0.325 }, lowBack: { bend: -40 }, upperBack: { bend: 22 } }
