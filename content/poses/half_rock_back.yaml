posture: rockingBack
guides: [spine]
start: { lowBack: { bend: -4 } }
end: { hips: { z: -0.2, y: 0.42 }, shoulders: { up: 0.02 }, arms: { elbow: [0.4, -0.3, -1] } }
arrows: [{ follow: buttocks }]
mistake:
  region: [lowBack, buttocks]
  pose: { hips: { z: -0.335, y: 0.3, bend: 45 }, lowBack: { bend: 44 }, upperBack: { bend: 12 } }
