posture: faceDown
view: { turn: 56, tilt: 20 }
start: { hips: { y: 0.098, bend: 85 }, lowBack: { bend: -1 } }
loop: { seconds: 5 }
# The back rises and falls with the breath.
end: { hips: { y: 0.1, bend: 83 }, lowBack: { bend: 5 }, upperBack: { bend: 6 } }
breathing: true
mistake:
  region: [neck, nape]
  pose: { hips: { y: 0.098, bend: 85 }, lowBack: { bend: -6 }, upperBack: { bend: -4 }, neck: { bend: -38 }, head: { bend: -22 } }
