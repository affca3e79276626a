export const vet = {
  title: 'Vet',
  rowTitle: 'Vet’s name and number',
  name: 'Vet’s name',
  phone: 'Vet’s phone number',
  phoneHint: 'Use the number that is answered at night.',
  noPhone: 'No number yet',
  invalidPhone: 'Enter one phone number, without letters, such as +420 601 234 567.',
  call: 'Call vet',
  callNumber: 'Call',
  saveAndCall: 'Save and call',
  cannotCall: 'The call did not start. You can dial this number from any phone:',
  request: {
    title: 'Add your vet’s number',
    message: 'So that help is one tap away at night.',
  },
};
