arms:
  palmOnForehead: { on: head, at: [0.06, 0.015, 0.125], elbow: [0.7, -0.6, 0.7], fingers: [-0.85, 0.55, -0.08], palm: back, curl: 0.2 }
  palmBehindHead: { on: head, at: [0.095, -0.005, -0.1], elbow: [1, 0.2, 0.1], fingers: [-1, 0.1, -0.4], palm: forward, curl: 0.25 }
  palmBesideHead: { on: head, at: [0.102, -0.04, 0.02], elbow: [1, -0.4, 0.5], fingers: [-0.04, 1, -0.15], palm: in, curl: 0.26 }
  fingersOnTemple: { on: head, at: [0.165, -0.085, 0.085], elbow: [0.5, -1, 0.8], fingers: [-0.3, 1, -0.3], palm: in, curl: 0.42 }
  handRising: { on: chest, upper: [0.35, -0.8, 0.5], forearm: [-0.05, 1, 0.7], palm: in }
  handPassingEar: { on: head, at: [0.2, -0.01, -0.02], elbow: [1, -0.2, 0.4], fingers: [-0.4, 1, -0.4], palm: in }
  holdingSeat: { at: [0.232, 0.482, 0.11], elbow: [0.2, 0, -1], fingers: [0.08, -1, 0.1], palm: in, curl: 0.75 }
