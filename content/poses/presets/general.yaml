postures:
  # Near the front of the seat, with the feet tucked back, ready to stand.
  perched:
    use: sitting
    chair: { z: -0.15 }
    view: { turn: 72, tilt: 6 }
    pose:
      legs: { at: [0.11, 0.072, 0.29] }

  # The right hand is on the backrest of a chair that faces away.
  besideChair:
    use: standing
    chair: { x: -0.5, z: 0.14, turn: -90 }
    pose:
      rightArm: { at: [0.33, 0.905, 0.1], elbow: [0.5, 0, -1], fingers: [0.35, -0.3, 1], palm: down, curl: 0.45 }

  behindChair:
    use: standing
    chair: { z: 0.48 }
    view: { turn: 80, tilt: 6 }
    pose: { arms: onBackrest }

  # On the left forearm. The head is toward -z and the figure faces +x.
  onForearm:
    mat: true
    view: { turn: 76, tilt: 11 }
    pose:
      hips: { y: 0.155, bend: -72, twist: 90 }
      leftArm: { at: [0.215, 0.03, -0.48], elbow: down, fingers: [1, -0.08, -0.45], palm: down, curl: 0.05 }
      rightArm: onHip
      keep: { hips.bend: [leftShoulder, y, 0.32] }

arms:
  onBackrest: { at: [0.15, 0.9, 0.265], elbow: [0.5, -0.3, -1], fingers: [0, -0.15, 1], palm: down, curl: 0.5 }
  crossedUnder: { on: chest, at: [-0.03, -0.075, 0.135], elbow: [0.5, -1, 0.5], fingers: [-1, 0.7, -0.45], palm: back, curl: 0.2 }
  crossedOver: { on: chest, at: [-0.04, -0.075, 0.18], elbow: [0.5, -1, 0.6], fingers: [-1, 0.7, -0.8], palm: back, curl: 0.25 }
  marchMiddle: { on: chest, upper: [0.16, -1, -0.08], forearm: [0, -0.35, 1], palm: in, curl: 0.75 }
  marchForward: { on: chest, upper: [0.1, -1, 0.55], forearm: [-0.2, 0.5, 1], palm: in, curl: 0.75 }
  marchBack: { on: chest, upper: [0.2, -1, -0.75], forearm: [0.05, -1, 0.75], palm: in, curl: 0.75 }
  strollForward: { use: hanging, upper: [0.2, -1, 0.14], forearm: [0.24, -1, 0.5] }
  strollBack: { use: hanging, upper: [0.17, -1, -0.22], forearm: [0.14, -1, 0.02] }

legs:
  marchHigh: { use: standing, at: [0.085, 0.35, 0.23], toes: [0.08, -0.4, 1] }
  marchLow: { use: standing, at: [0.09, 0.215, 0.11], toes: [0.1, -0.3, 1] }
  marchTooHigh: { use: marchHigh, move: [0, 0.18, 0.19] }
