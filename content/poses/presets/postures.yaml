# The hips start above x = 0, z = 0. See docs/clips.md.
postures:
  # Faces +z. The hips find the height at which the straighter leg is straight.
  standing:
    view: { turn: 65, tilt: 7 }
    pose:
      hips: { y: 0.9 }
      arms: hanging
      legs: standing
      keep: { hips.y: [legs, reach, 0.829] }

  backToWall:
    use: standing
    wall: { side: back, away: 0.115 }
    pose:
      legs: { move: [0, 0, 0.12] }
      keep: { hips.y: [legs, reach, 0.824] }
      touching: [buttocks]

  facingWall:
    use: standing
    wall: { side: front, away: 0.525 }
    view: { turn: 105 }
    pose: { arms: onWall }

  sitting:
    chair: {}
    view: { turn: 55, tilt: 8 }
    pose:
      hips: { y: 0.535 }
      arms: onThigh
      legs: sitting
      touching: [hips]

  # On the left knee, with the right foot in front.
  halfKneeling:
    mat: true
    view: { turn: 80 }
    pose:
      hips: { y: 0.472 }
      arms: onHip
      leftLeg: kneeling
      rightLeg: { use: sitting, move: [0, 0, 0.04] }
      keep: { hips.y: [leftKnee, y, 0.05] }

  # The head is toward +z.
  allFours:
    mat: true
    view: { turn: 82, tilt: 9 }
    pose:
      hips: { y: 0.472, bend: 80 }
      shoulders: { back: -8 }
      arms: underShoulder
      legs: kneeling
      keep: { hips.bend: [shoulders, y, 0.548] }

  # The head is toward +z, with the forehead on the hands.
  faceDown:
    mat: true
    view: { turn: 78, tilt: 16 }
    pose:
      hips: { y: 0.094, bend: 87 }
      lowBack: { bend: -5 }
      upperBack: { bend: 8 }
      neck: { bend: -14 }
      head: { bend: 14 }
      shoulders: { up: 0.025 }
      arms: underForehead
      legs: lyingLong
      touching: [hips]

  # The head is toward -z. The shoulders stay put and the head stays down, whatever the hips do.
  onBack:
    mat: true
    view: { turn: -85, tilt: 10 }
    pose:
      hips: { y: 0.108, bend: -90 }
      shoulders: { back: 12 }
      arms: onFloorBeside
      legs: bentUp
      keep:
        lowBack.bend: [upperSpine, y, 0.097]
        hips.z: [upperSpine, z, -0.42]
        neck.bend: [backOfHead, y, 0.002]

  legsOnChair:
    use: onBack
    chair: { z: 0.4, turn: 180 }
    pose:
      legs: { thigh: [0.03, 1, 0.28], shin: [0, -0.06, 1], point: 20 }

  # On the left side with the knees bent. The head is toward -z and the figure faces +x.
  onSide:
    mat: true
    view: { turn: 90, tilt: 22 }
    pose:
      hips: { y: 0.16, bend: -86, twist: 90 }
      neck: { side: 16 }
      leftShoulder: { back: -28 }
      leftArm: { upper: [1, -0.04, 0.05], forearm: [1, -0.03, 0], palm: up, curl: 0.1 }
      rightArm: { on: chest, upper: [-0.45, -0.1, 1], forearm: [-0.5, 0, 1], palm: in, curl: 0.1 }
      leftLeg: { on: hips, thigh: [0.02, -0.45, 1], shin: [0, -1, -0.4] }
      rightLeg: { on: hips, thigh: [-0.2, -0.45, 1], shin: [-0.06, -1, -0.4] }
