posture: sitting
view: { turn: 0, tilt: 4, frame: head }
via: [{ leftArm: handRising }]
end: { leftArm: fingersOnTemple }
glow: leftNeckSide
arrows:
  - { at: crown, push: [1, 0, 0], offset: [0.125, -0.02, 0] }
  - { at: crown, push: [-1, 0, 0], offset: [0.215, -0.02, 0] }
mistake:
  region: [neck, leftShoulder]
  pose: { neck: { side: 15 }, head: { side: 8 }, leftShoulder: { up: 0.035 }, leftArm: { move: [0.035, 0.04, 0.02], fingers: [-0.65, 0.8, -0.45] } }
