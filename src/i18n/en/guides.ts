export const guides = {
  currentStage: 'For her now',
  sections: {
    care: 'Care and preparation',
    pregnancy: 'Pregnancy',
    foaling: 'Foaling',
    afterBirth: 'After the birth',
  },
  steps: 'What to do',
  normal: 'What is normal',
  callVet: 'When to call the vet',
};
