// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.20;

/// Like USDT on Ethereum, it has 6 decimals and its `transfer` returns no value.
contract TestToken {
    event Transfer(address indexed from, address indexed to, uint256 value);

    uint8 public constant decimals = 6;
    mapping(address => uint256) public balanceOf;
    mapping(address => bool) private isIgnored;

    constructor() {
        balanceOf[msg.sender] = 1e18;
    }

    /// Makes transfers to `recipient` do nothing without reverting.
    function ignoreRecipient(address recipient) external {
        isIgnored[recipient] = true;
    }

    function transfer(address to, uint256 value) external {
        if (isIgnored[to]) return;
        balanceOf[msg.sender] -= value;
        balanceOf[to] += value;
        emit Transfer(msg.sender, to, value);
    }
}

/// Pays from a nested call, as a contract wallet does. It refuses plain transfers.
contract Forwarder {
    function forwardValue(address to) public payable {
        (bool isSent, ) = to.call{value: msg.value}("");
        require(isSent);
    }

    function forwardAndRevert(address to) external payable {
        forwardValue(to);
        revert();
    }

    /// Succeeds, although its nested payment is undone.
    function forwardInRevertedCall(address to) external payable {
        try this.forwardAndRevert{value: msg.value}(to) {} catch {}
    }
}

/// Accepts plain transfers, and uses about 450,000 gas for each.
contract GasConsumer {
    uint256[] private values;

    receive() external payable {
        for (uint256 index = 0; index < 20; index++) values.push(1);
    }
}
