posture: allFours
view: { turn: 48, tilt: 10 }
end: { leftArm: { move: [0.02, 0.12, 0.07], elbow: [0.25, -0.3, -1], fingers: [0, -0.2, 1], curl: 0.15 } }
glow: [belly, leftWaist, rightWaist]
arrows: [{ at: leftHand, push: up, offset: [0.16, -0.02, -0.04] }]
mistake:
  region: [shoulders, leftWaist]
  view: { turn: 22, tilt: 10 }
  arrows: [{ at: rightShoulder, push: in }]
  pose:
    hips: { x: -0.1, y: 0.468, twist: 8 }
    upperBack: { twist: 16, side: -8 }
    leftLeg: { knee: [0.2, -1, 1] }
    rightLeg: { knee: [-0.2, -1, 1] }
    leftArm: { move: [-0.06, 0.1, 0.08], fingers: [0, 0, 1] }
    keep: { hips.bend: [rightArm, reach, 0.522] }
