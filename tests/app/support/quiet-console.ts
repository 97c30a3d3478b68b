// Fails a test in which React, NativeWind or the app complains to the console.
let complaints;

beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn', 'log']) {
    jest.spyOn(console, level).mockImplementation((...said) => {
      // Saves, jobs and animations go on by themselves, outside `act`.
      if (!/act\(/.test(said[0])) complaints.push(said.join(' ').slice(0, 400));
    });
  }
});

afterEach(() => expect(complaints).toEqual([]));
