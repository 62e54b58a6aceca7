posture: sitting
chair: { z: -0.11 }
view: { turn: 55, tilt: 7 }
end: { leftLeg: { move: [0, 0.16, 0.02], toes: [0.1, -0.2, 1] } }
arrows: [{ follow: leftKnee }]
mistake:
  region: lowBack
  view: { turn: 80 }
  guides: [spine]
  pose:
    hips: { bend: -30 }
    lowBack: { bend: 24 }
    upperBack: { bend: 20 }
    head: { forward: 14, bend: -8 }
    arms: { move: [0, 0.03, 0] }
    leftLeg: { move: [0, 0.09, 0] }
