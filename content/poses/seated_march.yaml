posture: sitting
chair: { z: -0.11 }
view: { turn: 60, tilt: 7 }
start:
  arms: { on: world, at: [0.225, 0.51, 0.09], elbow: [0.5, 0, -1], fingers: [0.1, -1, 0.15], palm: in, curl: 0.45 }
end: { leftLeg: { move: [0, 0.16, 0.02], toes: [0.1, -0.2, 1] } }
arrows: [{ follow: leftKnee }]
mistake:
  region: [lowBack, upperBack]
  view: { turn: 100 }
  guides: [spine]
  pose:
    hips: { bend: -34 }
    lowBack: { bend: 24 }
    upperBack: { bend: 20 }
    head: { forward: 14, bend: -8 }
    arms: { move: [0, 0.01, 0.04], elbow: [1, 0, 0.1] }
    leftLeg: { move: [0, 0.09, 0] }
