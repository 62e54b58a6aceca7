postures:
  # Seen level with the floor, with the arms out of the way, so that the gap under the low back shows.
  onBackLevel:
    use: onBack
    view: { turn: -88, tilt: 5 }
    pose: { arms: onFloorWide }

  # The whole trunk tips from the shoulders as the hips rise.
  bridging:
    use: onBack
    pose:
      keep: { lowBack.bend: null, hips.bend: [upperSpine, y, 0.097] }

  kneesTogether:
    use: onBack
    view: { turn: -10, tilt: 34 }
    pose:
      arms: { upper: [1, -0.085, 0.2], forearm: [1, -0.03, 0.14], fingers: [1, -0.08, 0.14], palm: down, curl: 0.05 }
      legs: { at: [0.055, 0.072, 0.46], knee: [-0.04, 1, 0] }

  # The knees stay down and the arms stay straight, wherever the hips go.
  rockingBack:
    use: allFours
    pose:
      keep: { hips.y: [knees, y, 0.052], hips.bend: [arms, reach, 0.522] }

arms:
  behindThigh: { on: thigh, at: [0.088, -0.26, 0.005], elbow: [1, 0.6, 0], fingers: [-0.3, -0.3, -1], palm: in, curl: 0.55 }
  reachingForThigh: { upper: [0.3, 0.3, 1], forearm: [0, 1, 0.7], palm: in }

legs:
  tabletop: { thigh: [0.03, 1, 0.05], shin: [0, 0.03, 1], point: 25 }
  drawnIn: { thigh: [0.08, 1, -0.62], shin: [0, 0.1, 1], point: 28 }
