posture: onSide
end: {}
mistake: { region: neck, pose: { head: { bend: 20 } } }
