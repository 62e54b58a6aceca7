posture: faceDown
breathing: true
mistake: { region: neck, pose: { head: { bend: 20 } } }
