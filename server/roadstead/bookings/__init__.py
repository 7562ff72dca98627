"""A booking's states and money, from quote to completion."""
