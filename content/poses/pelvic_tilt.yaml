posture: onBackLevel
guides: [spine]
start: { hips: { bend: -79 }, upperBack: { bend: 9 } }
end: { hips: { bend: -103 }, upperBack: { bend: -3 }, swell: { belly: -0.3 } }
glow: belly
arrows: [{ at: belly, push: down, offset: [0, 0.14, -0.02] }]
mistake:
  region: [hips, buttocks]
  pose: { hips: { y: 0.21, bend: -118 }, upperBack: { bend: 6 } }
