# Written for either side: x points outward. See docs/clips.md.
arms:
  hanging: { upper: [0.13, -1, -0.03], forearm: [0.08, -1, 0.16], palm: in }
  onThigh: { on: thigh, at: [0.03, -0.19, 0.103], elbow: [0.4, 1, -0.1], fingers: [-0.12, -1, -0.2], palm: back, curl: 0.12 }
  onHip: { on: hips, at: [0.185, 0.13, -0.005], elbow: [1, 0.2, -0.7], fingers: [-0.4, -0.5, 1], palm: in, curl: 0.35 }
  onBelly: { on: belly, at: [0.135, 0, 0.005], elbow: [1, 0, -0.8], fingers: [-1, -0.25, 0.1], palm: back, curl: 0.15 }
  onFloorBeside: { at: [0.27, 0.026, 0.045], elbow: [1, -0.15, 0], fingers: [0.08, -0.08, 1], palm: down, curl: 0.05 }
  onFloorWide: { at: [0.655, 0.026, -0.3], elbow: [0, 0, 1], fingers: [1, -0.08, 0.25], palm: down, curl: 0.05 }
  underShoulder: { at: [0.165, 0.026, 0.44], elbow: [0.3, 0, -1], fingers: [0, -0.08, 1], palm: down, curl: 0 }
  underForehead: { at: [0.1, 0.028, 0.66], elbow: [1, -0.03, 0], fingers: [-1, -0.04, 0.35], palm: down, curl: 0.05 }
  onWall: { at: [0.2, 1.27, 0.5], elbow: [0.7, -1, 0], fingers: [0, 1, 0.08], palm: forward, curl: 0 }

legs:
  standing: { at: [0.095, 0.072, -0.01], knee: [0.08, 0, 1], toes: [0.12, 0, 1], sole: down }
  sitting: { at: [0.11, 0.072, 0.42], knee: [0.08, 1, 1], toes: [0.1, 0, 1], sole: down }
  kneeling: { at: [0.09, 0.048, -0.41], knee: [0, -1, 1], toes: [0, -0.42, -1], sole: up }
  bentUp: { at: [0.1, 0.072, 0.44], knee: up, toes: [0.05, 0, 1], sole: down }
  lyingLong: { at: [0.1, 0.056, -0.827], knee: down, toes: [0, -0.36, -1], sole: up }
