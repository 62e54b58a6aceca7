posture: sitting
view: { turn: 62, tilt: 5, frame: trunk }
start:
  hips: { z: -0.035 }
  upperBack: { bend: 5 }
  arms: { on: head, at: [0.108, -0.01, -0.062], elbow: [1, -0.3, 0.2], fingers: [-0.8, 0.1, -0.7], palm: [-0.6, 0, 1], curl: 0.35 }
end: { lowBack: { bend: -2 }, upperBack: { bend: -29 }, swell: { chest: 0.6 }, shoulders: { back: 8 } }
glow: upperBack
arrows: [{ follow: chest }]
mistake:
  region: [neck, throat]
  pose:
    upperBack: { bend: -10 }
    neck: { bend: -36 }
    head: { bend: -26 }
