import { useState } from 'react';
import { findLastSiteVisit } from '@calculations/visitLocation';
import { useSites } from '@hooks/records/useSites';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { isSameAddress } from '@waydesk/domain';
import { changeAddress, changeCustomer, changeSite } from './visitFormValues';

/** Keeps the site, address and pin of a visit's form in step with each other, and with its customer and ticket. */
export function useVisitLocation({ values, setValues }, { visits, findLastPin }) {
  const { data: customer } = useRecord('customers', values.customerId);
  const { data: sites = [] } = useSites(values.customerId);
  const [isAddressTyped, setIsAddressTyped] = useState(false);
  const site = findSite(values.siteId);
  const isMainAddress = !site && isSameAddress(customer?.address ?? '', values.address);

  function findSite(siteId) {
    return sites.find(({ id }) => id === siteId) ?? null;
  }

  function selectCustomer(nextCustomer) {
    setValues(changeCustomer(values, nextCustomer, { findLastPin, isAddressTyped }));
  }

  /** A follow-up goes to the site of the ticket's last visit, unless the user has chosen another location. */
  function selectTicket(ticketId) {
    const ticketSite = findSite(findLastSiteVisit(visits, ticketId)?.siteId);
    if (ticketSite && isMainAddress) setValues(changeSite({ ...values, ticketId }, { site: ticketSite }, findLastPin));
  }

  /** An id that names no site selects the customer's own address. */
  function selectSite(siteId) {
    setIsAddressTyped(false);
    setValues(changeSite(values, { site: findSite(siteId), customer }, findLastPin));
  }

  function enterAddress(address) {
    setIsAddressTyped(true);
    setValues(changeAddress(values, address, { findLastPin, customer, sites }));
  }

  const lastPin = findLastPin(values.address);
  return { customer, sites, site, isMainAddress, lastPin, selectCustomer, selectTicket, selectSite, enterAddress };
}
