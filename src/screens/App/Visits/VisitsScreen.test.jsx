import { screen } from '@testing-library/react-native';
import { createManualClock } from '../../../../dev/fakes/createManualClock';
import { getLocalInstant } from '../../../../dev/testing/getLocalInstant';
import { buildCustomer, buildTicket, buildVisit, CUSTOMER, MANAGER } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { findButton } from '../../../../dev/testing/screenSteps';

const HOUR_MS = 3_600_000;

function renderVisits(records, options) {
  return renderApp({ records, services: { clock: createManualClock(getLocalInstant(12, 23)) }, ...options });
}

describe('VisitsScreen', () => {
  it('shows "No visits scheduled" on a desk without visits', async () => {
    await renderVisits({});

    expect(await screen.findByText('No visits scheduled')).toBeOnTheScreen();
  });

  it('shows the team once a visit is added for a colleague', async () => {
    const { user } = await renderVisits({ customers: [CUSTOMER] }, { member: MANAGER });
    await user.press(await findButton('Add visit'));
    await user.press(await findButton(/^Customer/));
    await user.press(await screen.findByRole('radio', { name: /Harbor Dental/ }));
    await user.press(await findButton(/^Technician/));
    await user.press(await screen.findByRole('radio', { name: /Sam Okoro/ }));

    await user.press(await findButton('Save visit'));

    expect(await screen.findByRole('radio', { name: 'Team' })).toBeChecked();
  });

  it('keeps the scope control from growing over the title', async () => {
    await renderVisits({});

    expect(await screen.findByRole('radio', { name: 'Mine' })).not.toHaveStyle({ flexGrow: 1 });
  });

  it("shows a visit's customer, status and ticket", async () => {
    const ticket = buildTicket({ number: 1042 });
    await renderVisits({ tickets: [ticket], visits: [buildVisit({ ticketId: ticket.id })] });

    expect(await screen.findByRole('button', { name: /#1042 Printer offline/ })).toHaveTextContent(
      /Scheduled.*Harbor Dental/,
    );
  });

  it("totals the day's visits and mileage", async () => {
    await renderVisits({
      visits: [
        buildVisit({ plannedStart: getLocalInstant(12, 8), status: 'completed', mileageKm: 7.6, returnMileageKm: 7.6 }),
        buildVisit({ plannedStart: getLocalInstant(12, 14) }),
      ],
    });

    expect(await screen.findByText('1 of 2 done · 15.2 km')).toBeOnTheScreen();
  });

  describe("with a colleague's visit", () => {
    const bakery = buildCustomer({ name: 'Kiln Bakery' });
    const records = {
      customers: [CUSTOMER, bakery],
      visits: [buildVisit(), buildVisit({ customerId: bakery.id, technicianId: MANAGER.id })],
    };

    it('leaves it out of Mine', async () => {
      await renderVisits(records);
      await screen.findByText('Harbor Dental');

      expect(screen.queryByText('Kiln Bakery')).not.toBeOnTheScreen();
    });

    it("shows it on the team's board", async () => {
      const app = await renderVisits(records);

      await app.user.press(await screen.findByRole('radio', { name: 'Team' }));

      expect(await findButton("Maya Reyes's day: 1 visit")).toBeOnTheScreen();
    });
  });

  it('moves an unfinished visit to Overdue at midnight', async () => {
    const app = await renderVisits({ visits: [buildVisit({ plannedStart: getLocalInstant(12, 14) })] });
    await screen.findByText('Harbor Dental');

    await app.advanceClock(HOUR_MS);

    expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
    expect(screen.getByText('No visits today')).toBeOnTheScreen();
  });

  it('renders only the first cards of 5,000 visits', async () => {
    const firstStartMs = Date.parse(getLocalInstant(13, 0));
    const visits = Array.from({ length: 5000 }, (_, index) =>
      buildVisit({ plannedStart: new Date(firstStartMs + index * HOUR_MS).toISOString() }),
    );
    await renderVisits({ visits });

    expect((await screen.findAllByText('Harbor Dental')).length).toBeLessThan(50);
  });
});
