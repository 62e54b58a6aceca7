posture: onBackLevel
view: { turn: 93, tilt: 7 }
guides: [spine]
end: { leftLeg: { at: [0.1, 0.066, 0.815], toes: [0.08, 1, 0.55], sole: [0, -0.55, 1] } }
glow: belly
arrows: [{ follow: leftFoot, span: [0.4, 1], offset: [0, 0.22, 0.03] }]
mistake:
  region: lowBack
  view: { turn: 92, tilt: 5 }
  pose: { hips: { bend: -66 }, upperBack: { bend: 15 }, leftLeg: { move: [0, 0, -0.015] } }
