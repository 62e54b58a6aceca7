posture: allFours
guides: [spine]
end: { leftLeg: { at: [0.09, 0.095, -0.735], knee: [0, -1, 0.3], toes: [0, -0.62, -1] } }
arrows: [{ follow: leftFoot, offset: [0, 0.24, -0.05] }]
mistake:
  region: [hips, buttocks]
  view: { turn: 20, tilt: 36 }
  guides: []
  arrows: [{ at: rightHip, push: in, offset: [-0.2, 0, 0] }]
  pose:
    hips: { x: -0.16, y: 0.445, side: 24 }
    lowBack: { side: -8 }
    keep: { hips.bend: [shoulders, y, 0.532] }
    leftLeg: { move: [-0.03, 0, 0.02] }
    rightLeg: { knee: [-0.3, -1, 1] }
