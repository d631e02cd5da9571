"""Demo data: a fictional boutique. Every person, phone number, address and GSTIN in it is invented."""
