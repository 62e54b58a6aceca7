posture: faceDown
view: { turn: 68, tilt: 16, frame: trunk }
loop: { seconds: 5 }
start:
  leftArm: { move: [0, 0.018, 0], fingers: [-1, 0.04, 0.3] }
  keep: { head.bend: [forehead, y, 0.062] }
# The back rises and falls with the breath.
end: { hips: { y: 0.1, bend: 79 }, lowBack: { bend: 12 }, upperBack: { bend: 4 }, swell: { belly: 0.7 } }
mistake:
  reverse: true
  region: [neck, nape]
  pose: { lowBack: { bend: -10 }, upperBack: { bend: -4 }, neck: { bend: -38 }, head: { bend: -22 }, keep: { head.bend: null } }
